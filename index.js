import './translation/plural-rules';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {phone} from './services/phone';

const PhoneApp = () => <App device={phone} />;

AppRegistry.registerComponent(name, () => PhoneApp);
