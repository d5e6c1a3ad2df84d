import { StyleSheet, View } from 'react-native';

import { CameraStep } from './camera/camera-step';
import { ChoicesStep } from './choices/choices-step';
import { CornerEditor } from './corners/corner-editor';
import { PagesStep } from './pages/pages-step';
import { PreparingStep } from './preparing-step';
import { ProblemSheet } from './problem-sheet';
import type { CaptureFlow } from './use-capture-flow';

interface CaptureStepsProps {
  flow: CaptureFlow;
  isAddingPages: boolean;
}

function CurrentStep(props: CaptureStepsProps) {
  const { step, pages } = props.flow;
  if (step === 'camera') return <CameraStep flow={props.flow} />;
  if (step === 'preparing') return <PreparingStep pageCount={pages.length} />;
  return pages.length > 0 ? <PagesStep {...props} /> : <ChoicesStep {...props} />;
}

/** The corner editor covers the current step, so that the camera is still running when it closes. */
export function CaptureSteps({ flow, isAddingPages }: CaptureStepsProps) {
  const { editedPage, problem } = flow;
  return (
    <View style={styles.fill}>
      <View aria-hidden={editedPage !== null} collapsable={false} style={styles.fill}>
        <CurrentStep flow={flow} isAddingPages={isAddingPages} />
      </View>
      {editedPage && (
        <View style={StyleSheet.absoluteFill}>
          <CornerEditor
            page={editedPage}
            isNewPhoto={flow.step === 'camera'}
            isBusy={flow.isBusy}
            onConfirm={(corners) => flow.confirmCorners(editedPage, corners)}
            onCancel={flow.cancelCorners}
          />
        </View>
      )}
      {problem && (
        <ProblemSheet problem={problem} keptPageCount={flow.pages.length} onClose={flow.dismissProblem} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
