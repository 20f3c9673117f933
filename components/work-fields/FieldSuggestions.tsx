import {useField} from 'formik';
import {useMemo, type ReactElement} from 'react';
import {
  filterSuggestions,
  type SuggestionField,
} from '../../catalog/works/suggestions';
import {useListSuggestionsQuery} from '../../store/works';
import {SuggestionChips} from './SuggestionChips';

/** The values that other works have in the text field `name`, narrowed by what is typed. */
export function FieldSuggestions({
  name,
}: {
  name: Exclude<SuggestionField, 'tags'>;
}): ReactElement {
  const [{value}, , {setValue}] = useField<string>(name);
  const {data: suggestions} = useListSuggestionsQuery(name);
  const matches = useMemo(
    () => filterSuggestions(suggestions ?? [], value),
    [suggestions, value],
  );
  return <SuggestionChips suggestions={matches} onChoose={setValue} />;
}
