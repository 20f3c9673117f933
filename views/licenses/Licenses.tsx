import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Divider} from '../../components/lists/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import {Text} from '../../components/Text';
// `npm run licenses` writes this file.
import libraries from './licenses.json';
import {messages} from './messages';

export function Licenses(): ReactElement {
  const {formatMessage} = useIntl();
  const showSheet = useShowSheet();

  function showNotice({
    name,
    license,
    notice,
  }: (typeof libraries)[number]): void {
    showSheet(() => (
      <>
        <SheetTitle title={name} description={license} />
        <Text variant="caption">{notice}</Text>
      </>
    ));
  }

  return (
    <Screen layout="list">
      <ScreenList
        data={libraries}
        keyExtractor={({name}) => name}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            description={item.license}
            onPress={() => showNotice(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <ScreenTitle
            title={formatMessage(messages.title)}
            description={formatMessage(messages.description)}
          />
        }
      />
    </Screen>
  );
}
