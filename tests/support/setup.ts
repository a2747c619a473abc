import './nativeModules/base';
import './nativeModules/crashReporter';
import './nativeModules/files';
import './nativeModules/map';
import './nativeModules/notifications';
import './nativeModules/photos';
import './nativeModules/signature';
