import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { installFakeBackHandler } from '@/test/fakeBackHandler';
import { renderScreen } from '@/test/renderScreen';

import { BodyText } from './BodyText';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

/** Like the trip form on a first trip: one press advances the step and opens a sheet. */
function SteppedForm({ dismissible }) {
  const [step, setStep] = useState(1);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openSecondStep() {
    setStep(2);
    setIsSheetOpen(true);
  }

  return (
    <Screen title={`Step ${step}`} onBack={step === 2 ? () => setStep(1) : undefined}>
      <Button label="Next" onPress={openSecondStep} />
      <Sheet
        visible={isSheetOpen}
        title="Sheet"
        dismissible={dismissible}
        onClose={() => setIsSheetOpen(false)}
      >
        <BodyText>Sheet body</BodyText>
        <Button label="Delete" onPress={() => setIsDialogOpen(true)} />
        <ConfirmDialog
          visible={isDialogOpen}
          title="Dialog"
          confirmLabel="Yes"
          onConfirm={jest.fn()}
          onCancel={() => setIsDialogOpen(false)}
        />
      </Sheet>
    </Screen>
  );
}

async function openSheet({ dismissible } = {}) {
  const pressBack = installFakeBackHandler();
  const { user } = await renderScreen(() => <SteppedForm dismissible={dismissible} />);
  await user.press(screen.getByRole('button', { name: 'Next' }));
  return { user, pressBack };
}

test('Back closes a sheet that opened together with a step', async () => {
  const { pressBack } = await openSheet();
  pressBack();
  expect(screen.getByRole('heading')).toHaveTextContent('Step 2');
});

test('a second Back returns to the previous step', async () => {
  const { pressBack } = await openSheet();
  pressBack();
  pressBack();
  expect(screen.getByRole('heading')).toHaveTextContent('Step 1');
});

test('Back closes only the top overlay', async () => {
  const { user, pressBack } = await openSheet();
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  pressBack();
  expect(screen.getByRole('heading')).toHaveTextContent('Sheet');
});

test('Back has no effect while a sheet that is not dismissible is open', async () => {
  const { pressBack } = await openSheet({ dismissible: false });
  pressBack();
  expect(screen.getByText('Sheet body')).toBeOnTheScreen();
  expect(screen.getByText('Step 2', { includeHiddenElements: true })).toBeOnTheScreen();
});
