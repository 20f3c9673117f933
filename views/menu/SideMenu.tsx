import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SyncStatusLine} from '../../components/sync/SyncStatusLine';
import {Wordmark} from '../../components/Wordmark';
import {spacing} from '../../helpers/theme';
import {useServices} from '../../helpers/useServices';
import type {RouteArguments} from '../../navigation/routes';
import {useScreenIdentity} from '../../navigation/ScreenContext';
import {useBackButton} from '../../navigation/useBackButton';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useNavigation} from '../../navigation/useNavigation';
import {useListCollectionNamesQuery} from '../../store/collections';
import {useCountWorksQuery} from '../../store/works';
import {MenuRow} from './MenuRow';
import {messages} from './messages';

export function SideMenu(): ReactElement {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const {openScreen} = useNavigation();
  const sectionName = useScreenIdentity().router.getSectionName();
  // The menu mounts at launch, and counting reads the whole library.
  const skip = !useIsScreenVisible();
  const {data: workCount} = useCountWorksQuery({}, {skip});
  const {data: collections} = useListCollectionNamesQuery(undefined, {skip});
  useBackButton(() => navigator.setMenuVisible(false));

  function openDestination(...route: RouteArguments): void {
    navigator.setMenuVisible(false);
    if (route[0] !== sectionName) {
      openScreen(...route);
    }
  }

  return (
    <Screen
      header={<Header leading={<Wordmark />} />}
      footer={<SyncStatusLine />}>
      <View style={styles.rows}>
        <MenuRow
          icon="grid"
          label={formatMessage(messages.library)}
          count={workCount}
          isCurrent={sectionName === 'Library'}
          onPress={() => openDestination('Library')}
        />
        <MenuRow
          icon="stack"
          label={formatMessage(messages.collections)}
          count={collections?.length}
          isCurrent={sectionName === 'Collections'}
          onPress={() => openDestination('Collections')}
        />
        <MenuRow
          icon="document"
          label={formatMessage(messages.studio)}
          isCurrent={sectionName === 'Studio'}
          onPress={() => openDestination('Studio')}
        />
        <MenuRow
          icon="scan"
          label={formatMessage(messages.scanLabel)}
          onPress={() => openDestination('ScanLabel')}
        />
        <MenuRow
          icon="gear"
          label={formatMessage(messages.settings)}
          isCurrent={sectionName === 'Settings'}
          onPress={() => openDestination('Settings')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.md, marginTop: spacing.lg},
});
