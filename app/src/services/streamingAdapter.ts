import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';

/** Makes a GET whose answer may not fit in memory. Success has a stream for its body, and failure has text. */
export async function streamingAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const response = await fetch(axios.getUri(config), {
    headers: config.headers.toJSON(true) as Record<string, string>,
    signal: config.signal as AbortSignal,
  });
  const { ok, status, statusText } = response;
  const data = ok ? response.body : await response.text();
  return { data, status, statusText, headers: Object.fromEntries(response.headers), config };
}
