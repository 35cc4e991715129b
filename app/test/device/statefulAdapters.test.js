// These cases reset the module registry, which rendering tests cannot share.
import './network.cases';
import './notifier.cases';
import './crashReporter.cases';
