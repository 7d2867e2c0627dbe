import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Resolves to null if the user dismisses the system dialog behind `dialogResult`. */
export async function catchCancellation<Result>(
  dialogResult: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
