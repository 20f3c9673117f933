import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {isConvexQuad} from '../../imaging/geometry/quad';
import {FULL_FRAME, type Correction} from '../../imaging/types';

export type ToolName = 'corners' | 'light' | 'whitePoint';

interface HistoryStep {
  correction: Correction;
  toolName: ToolName;
}

export interface CorrectionHistory {
  correction: Correction;
  /** `correction` with the most recent corners that were convex. */
  renderableCorrection: Correction;
  toolName: ToolName;
  canUndo: boolean;
  selectTool(toolName: ToolName): void;
  /** Adds one undo step, unless nothing changes. */
  applyChanges(changes: Partial<Correction>): void;
  /** Also selects the tool that made the step, so that the user sees what was undone. */
  undoStep(): void;
}

export function hasChanges(
  correction: Correction,
  changes: Partial<Correction>,
): boolean {
  return !isEqual(correction, {...correction, ...changes});
}

export function useCorrectionHistory(
  initialCorrection: Correction,
): CorrectionHistory {
  const [toolName, selectTool] = useState<ToolName>('corners');
  // Newest first.
  const [steps, setSteps] = useState<HistoryStep[]>([
    {correction: initialCorrection, toolName},
  ]);
  const {correction} = steps[0];
  const convexCorners =
    steps.map(step => step.correction.corners).find(isConvexQuad) ?? FULL_FRAME;

  function applyChanges(changes: Partial<Correction>): void {
    setSteps(currentSteps => {
      const latest = currentSteps[0].correction;
      return hasChanges(latest, changes)
        ? [{correction: {...latest, ...changes}, toolName}, ...currentSteps]
        : currentSteps;
    });
  }

  function undoStep(): void {
    selectTool(steps[0].toolName);
    setSteps(steps.slice(1));
  }

  return {
    correction,
    renderableCorrection: {...correction, corners: convexCorners},
    toolName,
    canUndo: steps.length > 1,
    selectTool,
    applyChanges,
    undoStep,
  };
}
