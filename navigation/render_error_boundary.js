import { Component } from 'react';

import LaunchErrorScreen from '../pages/launch/launch_error_screen';

export default class RenderErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        this.props.logger.logError('Rendering failed', error);
    }

    render() {
        if (this.state.hasError) {
            return (
                <LaunchErrorScreen
                    kind="render"
                    onRetry={() => this.setState({ hasError: false })}
                />
            );
        }
        return this.props.children;
    }
}
