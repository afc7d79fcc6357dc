/** Whether a token stands for a paid and unrefunded Pro. It throws when the store gave no answer to that. */
export type PurchaseCheck = (token: string, signal: AbortSignal) => Promise<boolean>;

export type StoreReply = { status: number; body: unknown };

export async function askStore(url: string, init: RequestInit): Promise<StoreReply> {
  const response = await fetch(url, { ...init, redirect: 'error' });
  return { status: response.status, body: await response.json().catch(() => null) };
}

export const noAnswer = (who: string, { status }: StoreReply) =>
  new Error(
    status === 401 || status === 403 ? `${who} rejected our credentials (${status})` : `${who} answered ${status}`,
  );
