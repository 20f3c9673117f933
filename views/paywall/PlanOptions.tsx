import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {OptionCard} from '../../components/OptionCard';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import type {Plan} from '../../services/BillingService';
import {messages} from './messages';

interface PlanOptionsProps {
  plans: Plan[];
  selectedProductId: string;
  onSelect: (productId: string) => void;
}

export function PlanOptions({
  plans,
  selectedProductId,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  return (
    <View role="radiogroup" style={styles.plans}>
      {plans.map(({productId, period, displayPrice, price, currency}) => {
        const isYearly = period === 'year';
        return (
          <OptionCard
            key={productId}
            title={formatMessage(
              isYearly ? messages.yearlyTitle : messages.monthlyTitle,
            )}
            description={
              isYearly
                ? formatMessage(messages.monthlyPrice, {
                    price: formatNumber(price / 12, {
                      style: 'currency',
                      currency,
                    }),
                  })
                : formatMessage(messages.billedMonthly)
            }
            isSelected={productId === selectedProductId}
            onPress={() => onSelect(productId)}
            trailing={
              <Text variant="headline" align="right" style={styles.price}>
                {formatMessage(
                  isYearly ? messages.yearlyPrice : messages.monthlyPrice,
                  {price: displayPrice},
                )}
              </Text>
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: {gap: spacing.sm},
  price: {maxWidth: '50%'},
});
