export function createBillingTestServices(_core) {
  return {};
}
