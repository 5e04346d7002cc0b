import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });
