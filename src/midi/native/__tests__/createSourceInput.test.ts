import { createSourceInput } from '../createSourceInput';

function createInput() {
  const midiModule = { listSources: jest.fn(), openSource: jest.fn() };
  const input = createSourceInput(midiModule, {});
  const listIds = async (...handles) => {
    midiModule.listSources.mockResolvedValue(
      handles.map((handle) => ({ handle, identity: 'Keys' })),
    );
    return (await input.listDevices()).map(({ id }) => id);
  };
  return { ...input, midiModule, listIds };
}

test('two devices with one identity get different ids', async () => {
  expect(await createInput().listIds(1, 2)).toEqual(['Keys', 'Keys#2']);
});

test('the second of two identical devices keeps its id when the first is unplugged', async () => {
  const { listIds } = createInput();
  await listIds(1, 2);

  expect(await listIds(2)).toEqual(['Keys#2']);
});

test('a replugged device is opened by its new handle', async () => {
  const { listIds, midiModule, setDeviceEnabled } = createInput();
  await listIds(1);
  await listIds(9);

  await setDeviceEnabled('Keys', true);

  expect(midiModule.openSource).toHaveBeenCalledWith(9);
});
