import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import type { TabScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { Discovery } from './Discovery';
import { SearchResults } from './SearchResults';

export function PeopleScreen({ navigation, route }: TabScreenProps<'People'>) {
  // The text is a route parameter, so that an interest chip on a profile can set it.
  const searchText = route.params?.query ?? '';
  const setSearchText = (query: string) => navigation.setParams({ query });

  return (
    <Screen>
      <TabHeader title={strings.people.title} />
      <OfflineBanner message={strings.people.offlineMessage} />

      <SearchField
        placeholder={strings.people.searchPlaceholder}
        query={searchText}
        onSearch={setSearchText}
      />

      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <Discovery onSearch={setSearchText} />
      )}
    </Screen>
  );
}
