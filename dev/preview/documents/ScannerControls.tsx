import type {ReactElement} from 'react';
import type {ObservableValue} from '../../ObservableValue';
import {
  ControlGroup,
  SelectControl,
  useObservableValue,
} from '../controls/inputs';
import {chooseFiles} from '../services/chooseFiles';
import type {ScannerSimulator} from './ScannerSimulator';

interface ScannerControlsProps {
  scanner: ScannerSimulator;
  lastPdfUri: ObservableValue<string>;
}

export function ScannerControls({
  scanner,
  lastPdfUri,
}: ScannerControlsProps): ReactElement {
  const pdfUri = useObservableValue(lastPdfUri);

  async function showChosenFile(): Promise<void> {
    const [file] = await chooseFiles('image/*,application/pdf', false);
    if (file) {
      await scanner.showFile(file);
    }
  }

  return (
    <ControlGroup title="QR scanner">
      <SelectControl
        label="Scanner"
        observable={scanner.cameraBehavior}
        options={['normal', 'failing']}
      />
      <label>
        Code text
        <input
          type="text"
          onChange={({target}) => scanner.showText(target.value)}
        />
      </label>
      <button disabled={!pdfUri} onClick={() => scanner.showFirstPage(pdfUri)}>
        Show the last opened PDF
      </button>
      <button onClick={showChosenFile}>Show an image or PDF…</button>
      <button onClick={() => scanner.showText('')}>Show nothing</button>
    </ControlGroup>
  );
}
