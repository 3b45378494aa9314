import { PageBackground } from '../components/common/PageLayout';
import { PillButton } from '../components/common/PillButton';
import { MouseMessage } from '../components/mouse/MouseMessage';

export function ErrorScreen({ onReturn }: { onReturn(): void }) {
  return (
    <PageBackground>
      <MouseMessage
        pose="point"
        title="Oops, I tripped over a pipe!"
        message="It wasn't your fault, and your recordings are still here."
      >
        <PillButton
          testID="error-return"
          label="Back to the organ"
          icon="piano"
          variant="primary"
          size={54}
          onPress={onReturn}
        />
      </MouseMessage>
    </PageBackground>
  );
}
