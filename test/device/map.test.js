import { fireEvent, render, screen } from '@testing-library/react-native';
import { TileMap } from '../../src/device/TileMap.js';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

test('the map draws no line across a gap, and fits the route only once it is ready', () => {
  const fitToCoordinates = jest.fn();
  const outline = [0, 1, 2, 3].map((lat) => ({ lat, lng: 9, gap: lat === 2 }));
  render(<TileMap outline={outline} />, { createNodeMock: () => ({ fitToCoordinates }) });

  const lines = screen.root
    .findAllByType('Polyline')
    .map(({ props }) => props.coordinates.map(({ latitude }) => latitude));
  expect(lines).toEqual([
    [0, 1],
    [2, 3],
  ]);
  expect(fitToCoordinates).not.toHaveBeenCalled();
  fireEvent(screen.root, 'mapReady');
  expect(fitToCoordinates.mock.lastCall[0]).toHaveLength(4);
});
