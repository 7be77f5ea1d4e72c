// The alphabet of 3GPP TS 23.038. A character of its extension table takes two septets.
const GSM7_TEXT = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const GSM7_EXTENSION = /[\^{}\\[\]~|€]/g;

/** Returns the number of SMS parts. One character outside GSM-7 makes the whole text UCS-2. */
export function countSmsSegments(text: string): number {
  const { unitCount, singleLimit, partLimit } = GSM7_TEXT.test(text)
    ? { unitCount: text.replace(GSM7_EXTENSION, '..').length, singleLimit: 160, partLimit: 153 }
    : { unitCount: text.length, singleLimit: 70, partLimit: 67 };
  return unitCount <= singleLimit ? Math.min(unitCount, 1) : Math.ceil(unitCount / partLimit);
}
