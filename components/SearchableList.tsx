import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { SearchField } from './form/SearchField';
import { PagedList, type PagedListProps } from './PagedList';

interface SearchableListProps<Row> extends PagedListProps<Row> {
  placeholder: string;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  autoFocus?: boolean;
}

/** The body of a tall picker sheet: a search field over its results. */
export function SearchableList<Row>({
  placeholder,
  searchText,
  onChangeSearchText,
  autoFocus,
  ...listProps
}: SearchableListProps<Row>): ReactElement {
  return (
    <>
      <View style={styles.search}>
        <SearchField
          variant="card"
          placeholder={placeholder}
          value={searchText}
          onChangeText={onChangeSearchText}
          autoFocus={autoFocus}
        />
      </View>
      <PagedList resetKey={searchText} {...listProps} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: 8 },
});
