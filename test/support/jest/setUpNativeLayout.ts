import {Dimensions, View} from 'react-native';
import {setWindowSize} from '../setWindowSize';

// The preset has no layout engine, but containers wait for `onLayout` and the
// dropdown for `measureInWindow`. Here every view fills the window.
Object.assign(View.prototype, {
  componentDidMount() {
    const {width, height} = Dimensions.get('window');
    this.props.onLayout?.({
      nativeEvent: {layout: {x: 0, y: 0, width, height}},
      persist() {},
    });
  },
  measureInWindow(onMeasure) {
    const {width, height} = Dimensions.get('window');
    onMeasure(0, 0, width, height);
  },
});

beforeEach(() => setWindowSize(390, 844));
