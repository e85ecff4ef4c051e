// Enhancements only: the sign-in pages work without this script.

function showCodeAsBoxes(input) {
  const digits = input.nextElementSibling;
  const boxes = [...digits.children];

  function render() {
    input.value = input.value.replace(/\D/g, '').slice(-boxes.length);
    const currentIndex = Math.min(input.value.length, boxes.length - 1);
    boxes.forEach((box, index) => {
      box.textContent = input.value.charAt(index);
      box.classList.toggle('current', index === currentIndex);
    });
  }

  function moveCaretToEnd() {
    input.setSelectionRange(input.value.length, input.value.length);
  }

  // A digit typed after a complete code starts the next one.
  input.addEventListener('beforeinput', (event) => {
    if (event.inputType.startsWith('insert') && /\d/.test(event.data) && input.value.length === boxes.length) {
      input.value = '';
    }
  });
  input.addEventListener('input', () => {
    input.removeAttribute('aria-invalid');
    render();
  });
  input.addEventListener('click', moveCaretToEnd);
  input.parentElement.classList.add('segmented');
  digits.hidden = false;
  render();
  moveCaretToEnd();
}

// A second submission would use up the code that the first one is exchanging.
function preventRepeatedSubmission() {
  const RETRY_DELAY_MS = 5000;
  document.addEventListener('submit', (event) => {
    if (document.querySelector('[aria-busy="true"]')) {
      event.preventDefault();
      return;
    }
    event.submitter?.setAttribute('aria-busy', 'true');
    setTimeout(() => event.submitter?.removeAttribute('aria-busy'), RETRY_DELAY_MS);
  });
}

const codeInput = document.getElementById('code');
if (codeInput) showCodeAsBoxes(codeInput);
preventRepeatedSubmission();
