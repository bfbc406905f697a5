import { screen } from '@testing-library/react-native';

import SkyGradient from '../../components/artwork/sky_gradient';
import { renderAppAt, typeNote } from '../../tests/support/gate_steps';
import { createSetUpPhone } from '../../tests/support/test_phone';

jest.mock('../../components/artwork/sky_gradient', () =>
    jest.fn(jest.requireActual('../../components/artwork/sky_gradient').default),
);

test('typing a note does not render the sky', async () => {
    await renderAppAt(await createSetUpPhone(), '2027-01-08T21:30');
    SkyGradient.mockClear();

    await typeNote('warm soup');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('warm soup');
    expect(SkyGradient).not.toHaveBeenCalled();
});
