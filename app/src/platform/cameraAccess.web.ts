export async function mayUseCamera(): Promise<boolean> {
  if (!window.isSecureContext) return false;
  const [devices, permission] = await Promise.all([
    navigator.mediaDevices.enumerateDevices(),
    // Older Firefox cannot be asked about the camera in advance.
    navigator.permissions.query({name: 'camera'}).catch(() => null),
  ]);
  return permission?.state !== 'denied' && devices.some(device => device.kind === 'videoinput');
}
