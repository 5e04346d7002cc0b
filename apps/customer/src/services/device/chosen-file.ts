/** A file that the customer chose or dropped. It is read only on request, as it may be huge. */
export interface ChosenFile {
  name: string;
  bytes: number;
  base64: () => Promise<string>;
}
