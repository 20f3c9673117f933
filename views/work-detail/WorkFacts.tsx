import type {ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {formatPrice} from '../../catalog/works/formatPrice';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {Divider} from '../../components/lists/Divider';
import {formatDay} from '../../components/stages/describeStage';
import {Text} from '../../components/Text';
import {fieldMessages} from '../../components/work-fields/messages';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

interface FactProps {
  label: MessageDescriptor;
  value: string | null;
}

/** The fields that the caption leaves out. Blank ones are omitted. */
export function WorkFacts({
  details: {work, collections},
}: {
  details: WorkDetails;
}): ReactElement {
  const intl = useIntl();
  return (
    <View>
      <Divider />
      <Fact
        label={fieldMessages.inventoryNumber}
        value={work.inventoryNumber}
      />
      <Fact
        label={fieldMessages.collections}
        value={collections.map(({name}) => name).join(', ')}
      />
      <Fact label={fieldMessages.tags} value={work.tags.join(', ')} />
      <Fact label={fieldMessages.price} value={formatPrice(work)} />
      <Fact label={fieldMessages.edition} value={work.edition} />
      <Fact label={fieldMessages.location} value={work.location} />
      <Fact label={fieldMessages.inscriptions} value={work.inscriptions} />
      <Fact label={fieldMessages.notes} value={work.notes} />
      <Fact label={messages.added} value={formatDay(intl, work.createdAt)} />
    </View>
  );
}

/** A value that does not fit beside its label moves under it. */
function Fact({label, value}: FactProps): ReactElement | null {
  const {formatMessage} = useIntl();
  if (!value) {
    return null;
  }
  return (
    <>
      <View accessible style={styles.fact}>
        <Text color="textSecondary">{formatMessage(label)}</Text>
        <Text selectable style={styles.value}>
          {value}
        </Text>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xl,
    rowGap: 2,
    paddingVertical: spacing.md,
  },
  value: {maxWidth: '100%'},
});
