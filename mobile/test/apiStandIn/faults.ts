import type { RequestHandler } from 'express';

import { sendError } from './route';

/**
 * `slow` holds the request until the fault is removed. `lostResponse` applies the request and then
 * drops the connection. `captivePortal` answers 200 with a web page.
 */
type Fault =
  'slow' | 'lostResponse' | 'captivePortal' | { status: number; code?: string; message?: string };

interface FaultRule {
  pattern: string | RegExp;
  fault: Fault;
  remainingCount: number;
  heldRequests: (() => void)[];
}

export interface FaultInjector {
  /**
   * Applies `fault` to the next `count` requests whose "METHOD /path" equals or matches `pattern`.
   * Returns a function that removes it.
   */
  injectFault(pattern: string | RegExp, fault: Fault, count?: number): () => void;
  applyFaults: RequestHandler;
}

export function matchesRoute(pattern: string | RegExp, route: string): boolean {
  return typeof pattern === 'string' ? pattern === route : pattern.test(route);
}

export function createFaultInjector(): FaultInjector {
  const rules: FaultRule[] = [];

  return {
    injectFault(pattern, fault, count = Infinity) {
      const rule: FaultRule = { pattern, fault, remainingCount: count, heldRequests: [] };
      rules.push(rule);
      return () => {
        rule.remainingCount = 0;
        rule.heldRequests.splice(0).forEach((resumeRequest) => resumeRequest());
      };
    },

    applyFaults(request, response, next) {
      const route = `${request.method} ${request.path}`;
      const rule = rules.find(
        (each) => each.remainingCount > 0 && matchesRoute(each.pattern, route),
      );
      if (!rule) return next();
      rule.remainingCount -= 1;
      const { fault } = rule;
      if (fault === 'slow') {
        rule.heldRequests.push(next);
      } else if (fault === 'captivePortal') {
        response.send('<html>Accept the terms to use this network</html>');
      } else if (fault === 'lostResponse') {
        response.end = () => response.destroy();
        next();
      } else {
        sendError(response, fault.status, fault.code ?? 'injected_fault', fault.message);
      }
    },
  };
}
