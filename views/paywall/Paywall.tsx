import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Skeleton} from '../../components/states/Skeleton';
import {TextButton} from '../../components/TextButton';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteParams} from '../../navigation/routes';
import {useListPlansQuery} from '../../store/entitlement';
import {Benefits} from './Benefits';
import {messages, outcomeDescriptions, outcomeTitles} from './messages';
import {PaywallLayout} from './PaywallLayout';
import {PlanOptions} from './PlanOptions';
import {RenewalTerms} from './RenewalTerms';
import {usePurchase} from './usePurchase';

export function Paywall({onEntitled}: RouteParams['Paywall']): ReactElement {
  const {formatMessage} = useIntl();
  const {data: storePlans = [], isFetching, refetch} = useListPlansQuery();
  const {outcome, isPurchasing, isRestoring, startPurchase, startRestore} =
    usePurchase(onEntitled);
  const [chosenProductId, setChosenProductId] = useState<string>();
  const plans = [...storePlans].sort(
    (first, second) => second.price - first.price,
  );
  const productId = chosenProductId ?? plans[0]?.productId;
  const hasFailed = outcome === 'error' || outcome === 'restoreFailed';

  function renderPlans(): ReactElement {
    if (plans.length > 0) {
      return (
        <PlanOptions
          plans={plans}
          selectedProductId={productId}
          onSelect={setChosenProductId}
        />
      );
    }
    if (isFetching) {
      return <Skeleton heights={[64, 64]} />;
    }
    return (
      <Banner
        icon="warning"
        iconColor="danger"
        title={formatMessage(messages.plansFailedTitle)}
        description={formatMessage(messages.plansFailedDescription)}
        action={{label: formatMessage(commonMessages.retry), onPress: refetch}}
      />
    );
  }

  return (
    <PaywallLayout
      header={
        <Header
          trailing={
            <TextButton
              label={formatMessage(
                isRestoring ? messages.restoring : messages.restore,
              )}
              color="text"
              isDisabled={isPurchasing || isRestoring}
              onPress={startRestore}
            />
          }
        />
      }
      notice={
        outcome && (
          <Banner
            icon={hasFailed ? 'warning' : 'info'}
            iconColor={hasFailed ? 'danger' : 'text'}
            title={formatMessage(outcomeTitles[outcome])}
            description={formatMessage(outcomeDescriptions[outcome])}
          />
        )
      }
      purchaseControls={
        <>
          <Button
            label={formatMessage(messages.subscribe)}
            isBusy={isPurchasing}
            isDisabled={plans.length === 0 || isRestoring}
            onPress={() => startPurchase(productId)}
          />
          <RenewalTerms />
        </>
      }>
      <Benefits />
      {renderPlans()}
    </PaywallLayout>
  );
}
