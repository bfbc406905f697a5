import { renderApp } from '../../tests/support/render_app';
import { renderPlaceStep, typePlaceQuery } from '../../tests/support/setup_steps';
import { createSetUpPhone, createTestPhone } from '../../tests/support/test_phone';

// Jest evaluates a module once for each test file, so this test needs a file of its own.
const mockLoadPlaceList = jest.fn(() =>
    jest.requireActual('../../assets/places/search_index.json'),
);
jest.mock('../../assets/places/search_index.json', () => mockLoadPlaceList());

test('the place list loads for the place search, not at launch', async () => {
    await renderApp(await createSetUpPhone());
    expect(mockLoadPlaceList).not.toHaveBeenCalled();

    await renderPlaceStep(createTestPhone());
    await typePlaceQuery('leeds');

    expect(mockLoadPlaceList).toHaveBeenCalledTimes(1);
});
