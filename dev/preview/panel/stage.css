* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f6f1f3;
  color: #1f1f1f;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
}

.stage {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: safe center;
  padding: 12px;
  overflow: auto;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 410px;
  height: min(864px, 100%);
  min-height: 588px;
  overflow: hidden;
  border: 10px solid #1f1f1f;
  border-radius: 52px;
  background: #fff;
  box-shadow: 0 20px 50px rgb(60 20 40 / 18%);
}
.phone[data-selected='false'] {
  border-color: #8d8890;
}
.phone::after {
  content: '';
  flex: none;
  align-self: center;
  width: 130px;
  height: 5px;
  margin: 9px 0 8px;
  border-radius: 3px;
  background: #1f1f1f;
}
.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.status-bar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 40px;
  padding: 6px 32px 0;
  font-weight: 600;
}
.status-bar::before {
  content: '';
  position: absolute;
  top: 9px;
  left: calc(50% - 52px);
  width: 104px;
  height: 27px;
  border-radius: 14px;
  background: #1f1f1f;
}

.notification-banner {
  position: absolute;
  inset: 44px 10px auto;
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #f2f2f7;
  box-shadow: 0 6px 24px rgb(0 0 0 / 22%);
  color: inherit;
  font:
    400 14px/1.4 system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
  animation: show-banner 6s both;
}
@keyframes show-banner {
  0%,
  100% {
    visibility: hidden;
    translate: 0 -200px;
  }
  5%,
  95% {
    visibility: visible;
    translate: 0;
  }
}

@media (max-width: 799px) {
  .stage {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100%;
    min-height: 0;
    border: 0;
    border-radius: 0;
  }
  .status-bar {
    height: 0;
    padding: 0;
  }
  .phone[data-selected='false'],
  .phone::after,
  .status-bar::before,
  .status-bar > span {
    display: none;
  }
}
