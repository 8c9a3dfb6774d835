export const leaderboard = {
  title: 'Leaderboard',
  season: 'This season',
  allTime: 'All time',

  shortPoints: (points: number) => `${points} pts`,
  entryLabel: (rank: number, name: string, points: number) =>
    `Rank ${rank}, ${name}, ${points} points`,
  unranked: 'Not ranked yet',
  unrankedMessage: 'Check in or add a photo.',
  rulesTitle: 'How points work',
  rules:
    'A check-in earns 10 points. A photo earns 2, for up to 5 photos per event. A new season starts every quarter.',
  emptyTitles: { season: 'No points this season yet', all_time: 'No points yet' },
  emptyMessage: 'Check in at an event or add a photo to take first place.',
};
