export function createWorksTestServices(_core) {
  return {datePicker: {kind: 'dialog', pickDate: jest.fn(async () => {})}};
}
