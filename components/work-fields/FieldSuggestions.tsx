import {useField} from 'formik';
import type {ReactElement} from 'react';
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
  const {data: suggestions = []} = useListSuggestionsQuery(name);
  return (
    <SuggestionChips
      suggestions={filterSuggestions(suggestions, value)}
      onChoose={setValue}
    />
  );
}
