import { createAppConfig } from '../config/createAppConfig.mts';

export default createAppConfig('..');
