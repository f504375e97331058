import { uploadImage, type UploadImageData } from '@degul/api-client';

const uploadTimeoutMs = 120_000;

/** Uploads the `file` field of `form` and returns the image URL. `onProgress` receives 0 to 1. */
export async function uploadImageForm(
  form: FormData,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const { data } = await uploadImage({
    // The generated serializer would encode React Native's file part as JSON.
    body: form as unknown as UploadImageData['body'],
    bodySerializer: null,
    timeout: uploadTimeoutMs,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
  return data.url;
}
