import { createContext } from 'react';

export const ImageCredentialsContext = createContext<{
  apiUrl: string;
  accessToken: string;
} | null>(null);
