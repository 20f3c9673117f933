import type {ReactElement} from 'react';
import type {FakeBilling} from '../../FakeBilling';
import {ControlGroup, SelectControl} from './inputs';

export function BillingControls({
  billing,
}: {
  billing: FakeBilling;
}): ReactElement {
  return (
    <ControlGroup title="Store">
      <SelectControl
        label="Store connection"
        observable={billing.connection}
        options={['online', 'slow', 'refusing']}
      />
      <SelectControl
        label="Purchase result"
        observable={billing.purchaseResult}
        options={['success', 'pending', 'cancelled', 'error']}
      />
      <button onClick={() => billing.startSubscription()}>
        Start the subscription
      </button>
      <button onClick={() => billing.endSubscription()}>
        End the subscription
      </button>
    </ControlGroup>
  );
}
