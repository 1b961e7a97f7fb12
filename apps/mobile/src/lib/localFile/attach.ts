/** React Native's form streams a file from its address, which the DOM's types do not know. */
export async function attachFile(form: FormData, field: string, file: { uri: string; name: string; type: string }) {
  form.append(field, file as unknown as Blob);
}
