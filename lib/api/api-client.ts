import { create, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import { getApiError } from './api-error';

type WriteMethod = <Result>(
  path: string,
  body?: unknown,
  config?: AxiosRequestConfig,
) => Promise<Result>;

/** Each request method resolves to the response body. */
export interface ApiClient {
  get: <Result>(path: string, config?: AxiosRequestConfig) => Promise<Result>;
  post: WriteMethod;
  put: WriteMethod;
  patch: WriteMethod;
  delete: WriteMethod;
  getUrl: (path: string, params?: object) => string;
  authorizationHeaders: Record<string, string>;
}

const REQUEST_TIMEOUT_MS = 20_000;

export function createApiClient(
  config: CreateAxiosDefaults,
  token: string | null,
  onSessionExpired: () => void,
): ApiClient {
  const authorizationHeaders: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = create({ timeout: REQUEST_TIMEOUT_MS, headers: authorizationHeaders, ...config });

  async function sendRequest<Result>(request: AxiosRequestConfig): Promise<Result> {
    try {
      return (await http.request<Result>(request)).data;
    } catch (error) {
      if (getApiError(error).code === 'unauthenticated') onSessionExpired();
      throw error;
    }
  }

  function createWriteMethod(method: string): WriteMethod {
    return (url, data, requestConfig) => sendRequest({ ...requestConfig, method, url, data });
  }

  return {
    get: (url, requestConfig) => sendRequest({ ...requestConfig, url }),
    post: createWriteMethod('post'),
    put: createWriteMethod('put'),
    patch: createWriteMethod('patch'),
    delete: createWriteMethod('delete'),
    getUrl: (url, params) => http.getUri({ url, params }),
    authorizationHeaders,
  };
}
