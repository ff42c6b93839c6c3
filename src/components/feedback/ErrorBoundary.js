import {Component} from 'react';
import {Translation} from 'react-i18next';
import Button from '../buttons/Button';
import EmptyState from './EmptyState';

/** Resetting remounts `children`, so the navigator starts again at the camera. */
export default class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <EmptyState
            icon="alert-circle-outline"
            title={t('failure.crashTitle')}
            text={t('failure.crashText')}>
            <Button
              icon="camera"
              label={t('failure.backToCamera')}
              onPress={() => this.setState({hasFailed: false})}
            />
          </EmptyState>
        )}
      </Translation>
    );
  }
}
