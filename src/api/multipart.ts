import type { UploadFile } from '../services/imagePicker';

// A 10 MB photo needs longer than the default timeout on a venue's shared Wi-Fi.
const UPLOAD_TIMEOUT_MS = 120_000;

function serializeMultipart(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, string | Blob>)) {
    formData.append(name, value);
  }
  return formData;
}

/**
 * Returns the request options of a generated upload call. The generated serializer would turn
 * React Native's `{uri, name, type}` file part into a JSON string.
 */
export function createUploadOptions<Fields extends { file: UploadFile }>(fields: Fields) {
  return {
    body: { ...fields, file: fields.file as Blob },
    bodySerializer: serializeMultipart,
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
