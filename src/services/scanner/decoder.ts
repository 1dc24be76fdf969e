/** Phones have a decoder built in. */
export function prepareDecoder(): void {}
