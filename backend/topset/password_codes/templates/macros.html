{% macro render_button(label, url) -%}
<p style="margin: 24px 0">
  <a href="{{ url }}" style="display: block; padding: 13px 16px; border-radius: 12px; background: #5b21e6;
    color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ label }}</a>
</p>
{%- endmacro %}

{% macro render_code(code) -%}
<p style="padding: 13px 8px; border-radius: 12px; background: #efedf6; text-align: center;
  font: 700 18px/24px Menlo, Consolas, monospace; -webkit-user-select: all; user-select: all">{{ code }}</p>
{%- endmacro %}

{% macro render_note() -%}
<p style="color: #625d75; font-size: 14px; line-height: 20px">{{ caller() }}</p>
{%- endmacro %}
