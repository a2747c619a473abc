import './nativeModules/base';
import './nativeModules/crashReporter';
import './nativeModules/files';
import './nativeModules/map';
import './nativeModules/notifications';
import './nativeModules/photos';
import './nativeModules/signature';

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
