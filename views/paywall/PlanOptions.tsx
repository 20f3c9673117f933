import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import type {Plan} from '../../services/BillingService';
import {PlanCard} from './PlanCard';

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
  return (
    <View role="radiogroup" style={styles.plans}>
      {plans.map(plan => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          isSelected={plan.productId === selectedProductId}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: {gap: spacing.sm},
});
