import { screen } from '@testing-library/react-native';

export const getButton = (name) => screen.getByRole('button', { name });
export const findButton = (name) => screen.findByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
