export const people = {
  title: 'People',
  searchPlaceholder: 'Name, company or interest',
  offlineMessage: 'Search needs a connection',
  toMeet: 'People to meet',
  toMeetToday: 'People to meet today',
  toMeetTomorrow: 'People to meet tomorrow',
  toMeetOn: (day: string) => `People to meet on ${day}`,
  interestAndCount: (interest: string, otherCount: number) => `${interest} +${otherCount}`,
  suggestionLabel: (name: string, interests: string) => `${name}, also into ${interests}`,
  popularInterests: 'Popular interests',
  searchInterest: (interest: string) => `Search for ${interest}`,
  newMembers: 'New members',
  emptyTitle: "You're one of the first",
  emptyMessage: 'Members appear here as they join. Register for an event to meet them.',

  groups: { name: 'By name', company: 'By company', interest: 'By interest' },
  showMore: 'Show more',
  showMoreOf: (group: string) => `Show more ${group.toLowerCase()}`,

  noMatchesMessage: 'Check the spelling, or try a company or an interest.',
};
