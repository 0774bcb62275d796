import {useTill} from '../context/TillContext';
import {useDevice} from '../context/DeviceContext';
import {useRecords} from './useRecords';

/** The shift that this installation has open on its terminal. */
export function useOpenShift() {
  const {terminalId} = useTill();
  const {deviceId} = useDevice().store.options;
  return useRecords('shift').find(
    shift => shift.terminalId === terminalId && shift.deviceId === deviceId,
  );
}
