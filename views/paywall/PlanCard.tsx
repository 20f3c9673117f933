import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {OptionCard} from '../../components/OptionCard';
import {Text} from '../../components/Text';
import {hasLargeText} from '../../helpers/hasLargeText';
import type {Plan} from '../../services/BillingService';
import {messages} from './messages';

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan: {period, displayPrice, price, currency},
  ...cardProps
}: PlanCardProps): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  const isYearly = period === 'year';
  const name = formatMessage(
    isYearly ? messages.yearlyTitle : messages.monthlyTitle,
  );
  const billedPrice = formatMessage(
    isYearly ? messages.yearlyPrice : messages.monthlyPrice,
    {price: displayPrice},
  );
  const description = isYearly
    ? formatMessage(messages.monthlyPrice, {
        price: formatNumber(price / 12, {style: 'currency', currency}),
      })
    : formatMessage(messages.billedMonthly);

  // Large text leaves no room for a price beside the name.
  return hasLargeText() ? (
    <OptionCard {...cardProps} title={name} description={billedPrice} />
  ) : (
    <OptionCard
      {...cardProps}
      title={name}
      description={description}
      trailing={
        <Text variant="headline" align="right" style={styles.price}>
          {billedPrice}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({price: {maxWidth: '50%'}});
