import { fireEvent, render, screen } from '@testing-library/react-native';

import { DependenciesContext } from '@/hooks/useDependencies';
import { createTestDependencies } from '@test/createTestDependencies';

import { StepPhoto } from '../StepPhoto';

function DependenciesProvider({ children }) {
  return <DependenciesContext value={createTestDependencies()}>{children}</DependenciesContext>;
}

function renderMissingPhoto() {
  render(<StepPhoto imageUri="missing.jpg" contentFit="cover" />, {
    wrapper: DependenciesProvider,
  });
  fireEvent(screen.getByLabelText('Step photo'), 'error', { nativeEvent: { error: 'ENOENT' } });
}

it('shows a placeholder when the file cannot be loaded', () => {
  renderMissingPhoto();

  expect(screen.getByRole('img', { name: 'Photo not found' })).toBeOnTheScreen();
});

it('loads the next photo after a failure', () => {
  renderMissingPhoto();

  screen.rerender(<StepPhoto imageUri="present.jpg" contentFit="cover" />);

  expect(screen.getByLabelText('Step photo')).toBeOnTheScreen();
});
