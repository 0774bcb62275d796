/** An id for a record that an effect has to make, the same on the device and on the server. */
export function derivedId(operationId: string, fromId: string): string {
  const digits = fromId.replaceAll('-', '');
  let position = 0;
  // Ids made at the same moment start alike, so the second is read backwards.
  return operationId.replace(/[0-9a-f]/g, digit =>
    ((parseInt(digit, 16) + parseInt(digits.charAt(digits.length - ++position), 16)) % 16).toString(
      16,
    ),
  );
}
