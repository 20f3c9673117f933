import {useState} from 'react';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  selectAllSettings,
  updateSettings,
  type DocumentDefaults,
} from '../../store/settings';
import {getDefaultPaper} from '../../studio/documents/paper';

/** Returns the stored choices, with the region's paper until one is chosen, and a function that stores changes. */
export function useDocumentDefaults(): [
  DocumentDefaults,
  (changes: Partial<DocumentDefaults>) => void,
] {
  const dispatch = useStoreDispatch();
  const {documentDefaults} = useStoreSelector(selectAllSettings);
  const [regionPaper] = useState(() =>
    getDefaultPaper(new Intl.DateTimeFormat().resolvedOptions().locale),
  );
  return [
    {
      paper: regionPaper,
      sheetNames: {a4: 'L7163', letter: '5163'},
      contact: '',
      statement: '',
      ...documentDefaults,
    },
    changes =>
      dispatch(
        updateSettings({documentDefaults: {...documentDefaults, ...changes}}),
      ),
  ];
}
