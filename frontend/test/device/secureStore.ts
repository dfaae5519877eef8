export const secrets = new Map();

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = async (key) => secrets.get(checked(key)) ?? null;
export const deleteItemAsync = async (key) => void secrets.delete(checked(key));
export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('SecureStore values must be strings.');
  secrets.set(checked(key), value);
}
