/** Returns the body of a call's response. The client has already thrown for a refusal. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
