{% extends "base.html" %}
{% block content %}
<form method="post">
  <label>
    New password
    <input type="password" name="password" autocomplete="new-password" minlength="8" maxlength="200" required autofocus>
  </label>
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Save password</button>
</form>
{% endblock %}
