import { createLatePart } from '../../src/lib/latePart';

test('a late part loads unasked, and only once', async () => {
  const fetchPart = jest.fn(async () => 'harbours');
  const part = createLatePart(fetchPart);
  expect(fetchPart).toHaveBeenCalledTimes(1);

  part.retry();
  expect(await part.load()).toBe('harbours');
  expect(part.state.getState()).toEqual({ value: 'harbours', failed: false });
  expect(fetchPart).toHaveBeenCalledTimes(1);
});

test('a failed load shows, and a double tap tries once more', async () => {
  const fetchPart = jest.fn(async () => 'harbours').mockRejectedValueOnce(new Error('offline'));
  const part = createLatePart(fetchPart);
  await expect(part.load()).rejects.toThrow('offline');
  expect(part.state.getState()).toEqual({ value: null, failed: true });

  part.retry();
  part.retry();
  expect(await part.load()).toBe('harbours');
  expect(part.state.getState()).toEqual({ value: 'harbours', failed: false });
  expect(fetchPart).toHaveBeenCalledTimes(2);
});
