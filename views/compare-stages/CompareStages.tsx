import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {getStageName} from '../../components/stages/describeStage';
import {EmptyState} from '../../components/states/EmptyState';
import {GoBackButton} from '../../components/states/GoBackButton';
import {WorkPlaceholder} from '../../components/work-placeholder/WorkPlaceholder';
import {spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {RouteParams} from '../../navigation/routes';
import {useFindWorkDetailsQuery} from '../../store/works';
import {messages} from './messages';
import {StageChooser, type NamedStage} from './StageChooser';
import {WipeSlider} from './WipeSlider';

export function CompareStages({
  workId,
  stageId,
}: RouteParams['CompareStages']): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {data: details, isError, refetch} = useFindWorkDetailsQuery(workId);
  const [leftId, setLeftId] = useState(stageId);
  const [rightId, setRightId] = useState<string>();
  const [bounds, handleLayout] = useLayoutSize();

  if (!details) {
    return (
      <WorkPlaceholder
        isError={isError}
        isPurged={details === null}
        skeletonHeights={[420]}
        onRetry={refetch}
      />
    );
  }
  if (details.stages.length < 2) {
    return (
      <Screen>
        <EmptyState
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}>
          <GoBackButton />
        </EmptyState>
      </Screen>
    );
  }

  const stages = details.stages.map(stage => ({
    ...stage,
    name: getStageName(intl, details, stage),
  }));
  const right =
    stages.find(({id}) => id === rightId) ?? stages[stages.length - 1];
  const otherStages = stages.filter(stage => stage !== right);
  const left = otherStages.find(({id}) => id === leftId) ?? otherStages[0];

  function showPair(nextLeft: NamedStage, nextRight: NamedStage): void {
    // Choosing the stage of the other side exchanges the two.
    const isExchange = nextLeft === nextRight;
    setLeftId(isExchange ? right.id : nextLeft.id);
    setRightId(isExchange ? left.id : nextRight.id);
  }

  return (
    <Screen
      layout="fixed"
      header={<Header title={formatMessage(messages.title)} />}
      footer={
        <View style={styles.choosers}>
          <StageChooser
            side={formatMessage(messages.leftSide)}
            stages={stages}
            value={left}
            onChange={stage => showPair(stage, right)}
          />
          <StageChooser
            side={formatMessage(messages.rightSide)}
            stages={stages}
            value={right}
            onChange={stage => showPair(left, stage)}
          />
        </View>
      }>
      <View onLayout={handleLayout} style={styles.images} testID="comparison">
        {bounds && <WipeSlider left={left} right={right} bounds={bounds} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  images: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
  },
  choosers: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
